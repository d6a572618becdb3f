<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="15dp"
  android:height="15dp"
  android:viewportWidth="16"
  android:viewportHeight="16">
  <path
    android:fillColor="@color/widget_preview_text"
    android:fillType="evenOdd"
    android:pathData="M4,0h8a4,4 0,0 1,4 4v8a4,4 0,0 1,-4 4h-8a4,4 0,0 1,-4 -4v-8a4,4 0,0 1,4 -4zM3.2,8.5l3.5,3.5 6.1,-6.3 -1.3,-1.3 -4.8,5 -2.2,-2.2z" />
</vector>
