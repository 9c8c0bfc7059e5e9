<resources>
    <string name="app_name">Paraph</string>
</resources>
