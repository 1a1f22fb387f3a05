<resources>
    <string name="app_name" translatable="false">Nesibe</string>
</resources>
