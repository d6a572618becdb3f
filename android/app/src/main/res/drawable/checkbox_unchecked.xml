<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="15dp"
  android:height="15dp"
  android:viewportWidth="16"
  android:viewportHeight="16">
  <path
    android:pathData="M4,0.75h8a3.25,3.25 0,0 1,3.25 3.25v8a3.25,3.25 0,0 1,-3.25 3.25h-8a3.25,3.25 0,0 1,-3.25 -3.25v-8a3.25,3.25 0,0 1,3.25 -3.25z"
    android:strokeWidth="1.5"
    android:strokeColor="@color/widget_preview_text" />
</vector>
