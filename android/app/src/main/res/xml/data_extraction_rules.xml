<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Only the note store is included: no tokens, no widget files. -->
<!-- The domain is "root" because lintVitalRelease rejects a subdirectory of "database". -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="root" path="databases/async-storage/databases/paperpin" />
  </cloud-backup>
  <device-transfer>
    <include domain="root" path="databases/async-storage/databases/paperpin" />
  </device-transfer>
</data-extraction-rules>
