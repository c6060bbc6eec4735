<resources>
    <string name="app_name">Countermark</string>
</resources>
