<resources>
    <string name="app_name">Iscrivo</string>
</resources>
