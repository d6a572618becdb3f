<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <corners android:radius="@dimen/widget_corner_radius" />
  <gradient
    android:angle="270"
    android:centerColor="#FFE986"
    android:centerY="0.2"
    android:endColor="#FBDF6E"
    android:startColor="#F5D964" />
</shape>
