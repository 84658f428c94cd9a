<?xml version="1.0" encoding="utf-8"?>
<!-- The glyph of assets/logo.svg. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="-12" android:translateY="-12">
        <path
            android:pathData="M20,34 v-6 a8,8 0 0 1 8,-8 h6 M62,20 h6 a8,8 0 0 1 8,8 v6 M76,62 v6 a8,8 0 0 1 -8,8 h-6 M34,76 h-6 a8,8 0 0 1 -8,-8 v-6"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M41.5,35 a6.5,6.5 0 0 1 13,0 a6.5,6.5 0 0 1 -13,0 Z M42.5,51.5 a5.5,5.5 0 0 1 11,0 v11 a5.5,5.5 0 0 1 -11,0 Z" />
    </group>
</vector>
