<resources>
    <string name="app_name">Aftertaste</string>
</resources>
