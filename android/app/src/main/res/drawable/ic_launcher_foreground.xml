<?xml version="1.0" encoding="utf-8"?>
<!-- src/assets/logo.svg, scaled into the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.6"
        android:scaleY="0.6"
        android:translateX="25.2"
        android:translateY="25.2">
        <path
            android:pathData="M62.24 12.77A38 38 0 0 1 85.63 53.29M71.40 77.94A38 38 0 0 1 24.60 77.94M10.37 53.29A38 38 0 0 1 33.76 12.77"
            android:strokeColor="#8FE3E0"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M40.50 10.00a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0 -15 0zM73.41 67.00a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0 -15 0zM7.59 67.00a7.5 7.5 0 1 0 15 0a7.5 7.5 0 1 0 -15 0z" />
        <path
            android:pathData="M48 34.5v27M34.5 48h27"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="13" />
    </group>
</vector>
