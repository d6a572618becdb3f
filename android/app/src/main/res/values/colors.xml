<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="accent_text">#AD4F00</color>
  <color name="board">#F5F2EC</color>
  <color name="text">#1F2937</color>
  <color name="secondary">#5F6875</color>
  <color name="widget_preview_text">#3A2F12</color>
</resources>
