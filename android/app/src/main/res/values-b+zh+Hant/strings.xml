<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="widget_name">便利貼</string>
  <string name="widget_description">把便利貼貼在主畫面上。</string>
  <string name="widget_unavailable_title">開啟 Paperpin</string>
  <string name="widget_unavailable_message">點一下以載入便利貼</string>
  <string name="widget_preview_title">星期六</string>
  <string name="widget_preview_first_block">買花</string>
  <string name="widget_preview_second_block">打電話給媽媽</string>
  <string name="widget_preview_third_block">5 點瑜珈</string>
</resources>
