<resources>
    <color name="background">#0D1718</color>
    <color name="primary">#5FD0D1</color>
</resources>
