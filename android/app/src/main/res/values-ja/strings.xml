<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="widget_name">メモ</string>
  <string name="widget_description">ホーム画面にメモを貼っておけます。</string>
  <string name="widget_unavailable_title">Paperpinを開く</string>
  <string name="widget_unavailable_message">タップしてメモを読み込みます</string>
  <string name="widget_preview_title">土曜日</string>
  <string name="widget_preview_first_block">花を買う</string>
  <string name="widget_preview_second_block">母に電話</string>
  <string name="widget_preview_third_block">5時にヨガ</string>
</resources>
