<resources>
    <color name="app_accent">#EE9468</color>
    <color name="app_background">#171210</color>
</resources>
