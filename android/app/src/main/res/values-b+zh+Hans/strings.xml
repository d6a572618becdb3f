<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="widget_name">便签</string>
  <string name="widget_description">把便签贴在主屏幕上。</string>
  <string name="widget_unavailable_title">打开 Paperpin</string>
  <string name="widget_unavailable_message">轻点以加载便签</string>
  <string name="widget_preview_title">星期六</string>
  <string name="widget_preview_first_block">买花</string>
  <string name="widget_preview_second_block">给妈妈打电话</string>
  <string name="widget_preview_third_block">5 点瑜伽</string>
</resources>
