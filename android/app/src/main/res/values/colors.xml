<resources>
    <color name="app_accent">#AD4C22</color>
    <color name="app_background">#FAF7F2</color>
    <color name="ic_launcher_background">#AD4C22</color>
</resources>
