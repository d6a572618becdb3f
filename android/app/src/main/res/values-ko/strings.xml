<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="widget_name">메모</string>
  <string name="widget_description">홈 화면에 메모를 붙여 두세요.</string>
  <string name="widget_unavailable_title">Paperpin 열기</string>
  <string name="widget_unavailable_message">눌러서 메모를 불러오세요</string>
  <string name="widget_preview_title">토요일</string>
  <string name="widget_preview_first_block">꽃 사기</string>
  <string name="widget_preview_second_block">엄마께 전화</string>
  <string name="widget_preview_third_block">5시 요가</string>
</resources>
