<!-- Android 12 and later: the journal alone, so that no backup holds the sync code. -->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="file" path="journal.sqlite" />
        <include domain="file" path="journal.sqlite-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="journal.sqlite" />
        <include domain="file" path="journal.sqlite-wal" />
    </device-transfer>
</data-extraction-rules>
