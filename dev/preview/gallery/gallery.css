body:has(.gallery) {
  background: #efebe3;
}

#root:has(.gallery) {
  display: block;
  overflow: visible;
}

.gallery {
  color: #1f2937;

  nav {
    display: flex;
    gap: 20px;
    padding: 24px 32px 0;
    text-transform: capitalize;
  }

  a {
    color: #ad4f00;
  }

  main {
    display: inline-grid;
    grid-template-columns: repeat(4, max-content);
    gap: 24px 32px;
    padding: 32px 32px 24px;
  }

  figure {
    margin: 0;
  }

  figcaption {
    margin-top: 12px;
    font-size: 13px;
    font-weight: 500;
    text-align: center;
  }

  .full-bleed figure > div {
    border-radius: 22px;
  }
}
