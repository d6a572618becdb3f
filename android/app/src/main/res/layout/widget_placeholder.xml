<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@android:id/background"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@drawable/widget_placeholder_background"
  android:padding="12dp">

  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:layout_gravity="center"
    android:gravity="center_horizontal"
    android:orientation="vertical">

    <!-- The weight shrinks the illustration when the text needs its space. -->
    <ImageView
      android:id="@+id/placeholder_illustration"
      android:layout_width="68dp"
      android:layout_height="68dp"
      android:layout_weight="1"
      android:importantForAccessibility="no"
      android:src="@drawable/widget_unavailable" />

    <TextView
      android:id="@+id/placeholder_title"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:layout_marginTop="2dp"
      android:ellipsize="end"
      android:gravity="center"
      android:maxLines="2"
      android:text="@string/widget_unavailable_title"
      android:textColor="@color/text"
      android:textSize="15sp"
      android:textStyle="bold" />

    <TextView
      android:id="@+id/placeholder_message"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:layout_marginTop="2dp"
      android:ellipsize="end"
      android:gravity="center"
      android:maxLines="3"
      android:text="@string/widget_unavailable_message"
      android:textColor="@color/secondary"
      android:textSize="12sp" />
  </LinearLayout>
</FrameLayout>
