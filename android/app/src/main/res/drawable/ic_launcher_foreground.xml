<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group
        android:translateX="28" android:translateY="28"
        android:scaleX="0.8125" android:scaleY="0.8125">
        <path
            android:pathData="M17 21 C23 9 50 6 50 20 C50 29 41 34 30 33 M34 18 C31 28 28 38 23 48 C19 56 8 57 9 50 C10 43 22 43 32 46 C41 49 49 49 55 43"
            android:strokeColor="#000000" android:strokeWidth="4"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
