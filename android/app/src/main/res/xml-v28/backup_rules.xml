<!-- Android 9 to 11: the journal alone, and only when encrypted with the screen lock. -->
<full-backup-content>
    <include domain="file" path="journal.sqlite" requireFlags="clientSideEncryption" />
    <include domain="file" path="journal.sqlite-wal" requireFlags="clientSideEncryption" />
</full-backup-content>
