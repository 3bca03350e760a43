<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. The journal lets SQLite roll back a write that the backup interrupted. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="itmam.db" />
        <include domain="database" path="itmam.db-journal" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="itmam.db" />
        <include domain="database" path="itmam.db-journal" />
    </device-transfer>
</data-extraction-rules>
