<?xml version="1.0" encoding="utf-8"?>
<!-- The CheckBox draws only its ripple; it gives screen readers the role and the checked state. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="match_parent">

  <CheckBox
    android:id="@+id/block_toggle"
    android:layout_width="0dp"
    android:layout_height="0dp"
    android:background="?android:attr/selectableItemBackground"
    android:button="@null"
    android:saveEnabled="false" />
</FrameLayout>
