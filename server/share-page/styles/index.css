/* The build adds the app's colors as custom properties, such as --accentFill. */
@import '@fontsource-variable/plus-jakarta-sans';
@import 'maplibre-gl/dist/maplibre-gl.css';
@import './base.css';
@import './stage.css';
@import './panel.css';
@import './layout.css';
