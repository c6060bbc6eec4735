<?xml version="1.0" encoding="utf-8"?>
<!-- The paths are those of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M54,32.5 A21.5,21.5 0 0 1 54,75.5 A21.5,21.5 0 0 1 54,32.5 Z"
        android:strokeAlpha="0.28"
        android:strokeColor="#ffffff"
        android:strokeWidth="5.5" />
    <path
        android:pathData="M54,32.5 A21.5,21.5 0 1 1 32.5,54 M45,54.75 L51.25,61 L63,48.25"
        android:strokeColor="#ffffff"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5.5" />
</vector>
