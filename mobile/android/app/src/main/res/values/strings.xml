<resources>
    <string name="app_name">QRIS Merchant</string>
</resources>
