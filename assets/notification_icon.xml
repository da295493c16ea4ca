<?xml version="1.0" encoding="utf-8"?>
<!-- The lamp of src/components/art/lampPaths.ts. Android's status bar uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M12,1.5 v3 M6,8.5 l6,-4 l6,4 z M7.5,8.5 L9,19 h6 l1.5,-10.5 M9.8,22 h4.4"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="1.7" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M12,11 c1.1,1.3 1.6,2.4 1.6,3.4 a1.6,1.8 0 0 1 -3.2,0 c0,-1 0.5,-2.1 1.6,-3.4 z" />
</vector>
