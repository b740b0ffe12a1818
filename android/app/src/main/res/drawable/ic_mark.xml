<!-- Generated from src/assets/icon.svg by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="0"
        android:translateY="0">
        <path
            android:pathData="M58.07 28.32 A26 26 0 0 1 72.06 72.7"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4.5"
            android:strokeLineCap="round" />
        <path
            android:pathData="M65.4 77.37 A26 26 0 0 1 28.77 60.29"
            android:strokeColor="#FCD34D"
            android:strokeWidth="4.5"
            android:strokeLineCap="round" />
        <path
            android:pathData="M28.06 52.19 A26 26 0 0 1 49.93 28.32"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4.5"
            android:strokeLineCap="round"
            android:strokeAlpha="0.45" />
        <path
            android:pathData="M54 38 C55.4 38 56.4 39 56.4 40.4 C61.2 41.5 63.7 45.5 63.7 50.5 C63.7 56 64.8 57.8 66.8 59.9 C68 61.2 67.2 63 65.5 63 L42.5 63 C40.8 63 40 61.2 41.2 59.9 C43.2 57.8 44.3 56 44.3 50.5 C44.3 45.5 46.8 41.5 51.6 40.4 C51.6 39 52.6 38 54 38 Z"
            android:fillColor="#FFFFFF" />
        <path
            android:pathData="M50 65 L58 65 A4 4 0 0 1 50 65 Z"
            android:fillColor="#FFFFFF" />
    </group>
</vector>
