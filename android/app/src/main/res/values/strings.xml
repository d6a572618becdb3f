<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name" translatable="false">Paperpin</string>
  <string name="widget_name">Note</string>
  <string name="widget_description">Keep a note on your Home Screen.</string>
  <string name="widget_unavailable_title">Open Paperpin</string>
  <string name="widget_unavailable_message">Tap to load your note</string>
  <string name="widget_preview_title">Saturday</string>
  <string name="widget_preview_first_block">Buy flowers</string>
  <string name="widget_preview_second_block">Call Mum</string>
  <string name="widget_preview_third_block">Yoga at 5</string>
</resources>
