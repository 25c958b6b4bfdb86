<?xml version="1.0" encoding="utf-8"?>
<!-- A hanger whose bar is a stitched seam. `npm run generate:icons` renders every PNG from this path. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M48.5,40 A5.5,5.5 0 1 1 56.6,44.85 C55,45.7 54,46.7 54,48.6 L54,51 M36,70 L33,70 C30,70 29,66.3 31.5,64.7 L54,51 L76.5,64.7 C79,66.3 78,70 75,70 L72,70 M42,70 L46,70 M52,70 L56,70 M62,70 L66,70"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.4" />
</vector>
