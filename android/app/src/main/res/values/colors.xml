<resources>
    <color name="background">#E4F1EF</color>
    <color name="bootsplash_background">#0B7577</color>
    <color name="ic_launcher_background">#0B7577</color>
    <color name="primary">#0B7577</color>
</resources>
