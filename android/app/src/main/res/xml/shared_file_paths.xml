<?xml version="1.0" encoding="utf-8"?>
<paths>
    <!-- The root directory of src/native/fileStore.ts. -->
    <files-path name="storage" path="storage/" />
    <!-- react-native-view-shot writes to the cache that has more free space. -->
    <cache-path name="cache" path="." />
    <external-cache-path name="external_cache" path="." />
</paths>
