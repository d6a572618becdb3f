<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/accent_text</item>
    <item name="android:windowBackground">@color/board</item>
    <!-- Inputs draw their own background; AppCompat's underline can also crash TextInput. -->
    <item name="editTextBackground">@android:color/transparent</item>
    <item name="android:editTextBackground">@android:color/transparent</item>
    <!-- Some vendors force a dark theme, which would invert the paper colours. -->
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
  </style>

  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:windowBackground">@drawable/launch_background</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/board</item>
  </style>

  <style name="WidgetPreviewText" parent="">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">26dp</item>
    <item name="android:drawablePadding">7dp</item>
    <item name="android:ellipsize">end</item>
    <item name="android:gravity">center_vertical</item>
    <item name="android:maxLines">1</item>
    <item name="android:textColor">@color/widget_preview_text</item>
    <item name="android:textSize">15dp</item>
  </style>
</resources>
