<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Only the note store is included: no tokens, no widget files. -->
<full-backup-content>
  <include domain="database" path="async-storage/databases/paperpin" />
</full-backup-content>
