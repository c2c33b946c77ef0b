<data-extraction-rules>

    <!-- Google's backup holds 25 MB, so it would stop silently after a few photos. -->
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>

    <!-- A direct transfer takes everything but the keychain's entries, which only
         the old phone's Keystore can decrypt. -->
    <device-transfer>
        <exclude domain="file" path="datastore" />
    </device-transfer>

</data-extraction-rules>
