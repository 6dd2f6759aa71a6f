<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier: the user database and preferences only. -->
<full-backup-content>
    <include domain="database" path="." />
    <include domain="file" path="mmkv" />
</full-backup-content>
