<!-- Written by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp" android:height="288dp"
    android:viewportWidth="288" android:viewportHeight="288">
    <path android:pathData="M80,144 a64,64 0 1,0 128,0 a64,64 0 1,0 -128,0" android:fillColor="#F7C645" />
    <group
        android:translateX="102" android:translateY="102"
        android:scaleX="1.3125" android:scaleY="1.3125">
        <path
            android:pathData="M17 21 C23 9 50 6 50 20 C50 29 41 34 30 33 M34 18 C31 28 28 38 23 48 C19 56 8 57 9 50 C10 43 22 43 32 46 C41 49 49 49 55 43"
            android:strokeColor="#000000" android:strokeWidth="4"
            android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
