<!-- From Android 12, allowBackup="false" stops cloud backups but not a phone-to-phone
     transfer, which would carry recordings and the sign-in token with it. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
