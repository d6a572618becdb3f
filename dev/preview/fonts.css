@font-face {
  font-family: 'Paperpin Brush';
  font-weight: bold;
  src: url('../../assets/fonts/paperpin_brush_bold.ttf');
}

@font-face {
  font-family: 'Paperpin Brush';
  font-weight: bold;
  font-style: italic;
  src: url('../../assets/fonts/paperpin_brush_bold_italic.ttf');
}

@font-face {
  font-family: 'Paperpin Brush';
  font-style: italic;
  src: url('../../assets/fonts/paperpin_brush_italic.ttf');
}

@font-face {
  font-family: 'Paperpin Brush JATC';
  font-weight: bold;
  src: url('../../assets/fonts/paperpin_brush_jatc_bold.ttf');
}

@font-face {
  font-family: 'Paperpin Brush JATC';
  src: url('../../assets/fonts/paperpin_brush_jatc_regular.ttf');
}

@font-face {
  font-family: 'Paperpin Brush KO';
  font-weight: bold;
  src: url('../../assets/fonts/paperpin_brush_ko_bold.ttf');
}

@font-face {
  font-family: 'Paperpin Brush KO';
  src: url('../../assets/fonts/paperpin_brush_ko_regular.ttf');
}

@font-face {
  font-family: 'Paperpin Brush';
  src: url('../../assets/fonts/paperpin_brush_regular.ttf');
}

@font-face {
  font-family: 'Paperpin Brush SC';
  font-weight: bold;
  src: url('../../assets/fonts/paperpin_brush_sc_bold.ttf');
}

@font-face {
  font-family: 'Paperpin Brush SC';
  src: url('../../assets/fonts/paperpin_brush_sc_regular.ttf');
}

@font-face {
  font-family: 'Paperpin Hand';
  font-weight: bold;
  src: url('../../assets/fonts/paperpin_hand_bold.ttf');
}

@font-face {
  font-family: 'Paperpin Hand';
  font-weight: bold;
  font-style: italic;
  src: url('../../assets/fonts/paperpin_hand_bold_italic.ttf');
}

@font-face {
  font-family: 'Paperpin Hand';
  font-style: italic;
  src: url('../../assets/fonts/paperpin_hand_italic.ttf');
}

@font-face {
  font-family: 'Paperpin Hand JA';
  font-weight: bold;
  src: url('../../assets/fonts/paperpin_hand_ja_bold.ttf');
}

@font-face {
  font-family: 'Paperpin Hand JA';
  src: url('../../assets/fonts/paperpin_hand_ja_regular.ttf');
}

@font-face {
  font-family: 'Paperpin Hand KO';
  font-weight: bold;
  src: url('../../assets/fonts/paperpin_hand_ko_bold.ttf');
}

@font-face {
  font-family: 'Paperpin Hand KO';
  src: url('../../assets/fonts/paperpin_hand_ko_regular.ttf');
}

@font-face {
  font-family: 'Paperpin Hand';
  src: url('../../assets/fonts/paperpin_hand_regular.ttf');
}

@font-face {
  font-family: 'Paperpin Hand ZH';
  font-weight: bold;
  src: url('../../assets/fonts/paperpin_hand_zh_bold.ttf');
}

@font-face {
  font-family: 'Paperpin Hand ZH';
  src: url('../../assets/fonts/paperpin_hand_zh_regular.ttf');
}

@font-face {
  font-family: 'Paperpin Typewriter';
  font-weight: bold;
  src: url('../../assets/fonts/paperpin_typewriter_bold.ttf');
}

@font-face {
  font-family: 'Paperpin Typewriter';
  font-weight: bold;
  font-style: italic;
  src: url('../../assets/fonts/paperpin_typewriter_bold_italic.ttf');
}

@font-face {
  font-family: 'Paperpin Typewriter';
  font-style: italic;
  src: url('../../assets/fonts/paperpin_typewriter_italic.ttf');
}

@font-face {
  font-family: 'Paperpin Typewriter';
  src: url('../../assets/fonts/paperpin_typewriter_regular.ttf');
}
