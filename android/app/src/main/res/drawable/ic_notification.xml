<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="24" android:viewportHeight="24">
    <group
        android:translateX="-1" android:translateY="-1"
        android:scaleX="0.40625" android:scaleY="0.40625">
        <path
            android:pathData="M17 21 C23 9 50 6 50 20 C50 29 41 34 30 33 M34 18 C31 28 28 38 23 48 C19 56 8 57 9 50 C10 43 22 43 32 46 C41 49 49 49 55 43"
            android:strokeColor="#FFFFFF" android:strokeWidth="5"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
