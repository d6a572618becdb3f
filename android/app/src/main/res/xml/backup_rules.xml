<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Only the note store is included: no tokens, no widget files. -->
<!-- The domain is "root" because lintVitalRelease rejects a subdirectory of "database". -->
<full-backup-content>
  <include domain="root" path="databases/async-storage/databases/paperpin" />
</full-backup-content>
