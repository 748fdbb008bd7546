<resources>
    <string name="app_name">Tournelle</string>
</resources>
