<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:clipToOutline="true"
  android:layoutDirection="ltr">

  <FrameLayout
    android:id="@+id/note_container"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:layout_gravity="center">

    <ImageView
      android:id="@+id/note_image"
      android:layout_width="match_parent"
      android:layout_height="match_parent"
      android:importantForAccessibility="no"
      android:scaleType="fitCenter" />

    <FrameLayout
      android:id="@+id/note_toggles"
      android:layout_width="match_parent"
      android:layout_height="match_parent" />
  </FrameLayout>
</FrameLayout>
