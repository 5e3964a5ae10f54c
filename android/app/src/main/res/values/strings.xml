<resources>
    <string name="app_name">Porchplate</string>
</resources>
