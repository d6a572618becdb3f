<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="accent_text">#FF9F33</color>
  <color name="board">#1D2530</color>
  <color name="text">#E5E7EB</color>
  <color name="secondary">#9CA3AF</color>
</resources>
