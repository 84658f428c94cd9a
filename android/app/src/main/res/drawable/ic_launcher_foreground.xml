<?xml version="1.0" encoding="utf-8"?>
<!-- The glyph of assets/logo.svg, inside the 66 dp circle that every launcher mask shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <group android:translateX="32" android:translateY="32">
        <path
            android:pathData="M20,34 v-6 a8,8 0 0 1 8,-8 h6 M62,20 h6 a8,8 0 0 1 8,8 v6 M76,62 v6 a8,8 0 0 1 -8,8 h-6 M34,76 h-6 a8,8 0 0 1 -8,-8 v-6"
            android:strokeColor="@color/on_primary"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
        <path
            android:fillColor="@color/on_primary"
            android:pathData="M41.5,35 a6.5,6.5 0 0 1 13,0 a6.5,6.5 0 0 1 -13,0 Z M42.5,51.5 a5.5,5.5 0 0 1 11,0 v11 a5.5,5.5 0 0 1 -11,0 Z" />
    </group>
</vector>
