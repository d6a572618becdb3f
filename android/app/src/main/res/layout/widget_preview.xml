<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/widget_preview_background"
  android:orientation="vertical"
  android:padding="16dp">

  <TextView
    style="@style/WidgetPreviewText"
    android:text="@string/widget_preview_title"
    android:textStyle="bold" />

  <TextView
    style="@style/WidgetPreviewText"
    android:drawableStart="@drawable/checkbox_checked"
    android:text="@string/widget_preview_first_block" />

  <TextView
    style="@style/WidgetPreviewText"
    android:drawableStart="@drawable/checkbox_unchecked"
    android:text="@string/widget_preview_second_block" />

  <TextView
    style="@style/WidgetPreviewText"
    android:drawableStart="@drawable/checkbox_unchecked"
    android:text="@string/widget_preview_third_block" />
</LinearLayout>
