<resources>
    <string name="app_name">Stagebell</string>
</resources>
