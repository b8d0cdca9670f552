<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateX="-30" android:translateY="-30">
        <path
            android:pathData="M38,35.5h9.5a2.5,2.5 0 0 1 2.5,2.5v9.5a2.5,2.5 0 0 1 -2.5,2.5h-9.5a2.5,2.5 0 0 1 -2.5,-2.5v-9.5a2.5,2.5 0 0 1 2.5,-2.5z"
            android:strokeWidth="3"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M60.5,35.5h9.5a2.5,2.5 0 0 1 2.5,2.5v9.5a2.5,2.5 0 0 1 -2.5,2.5h-9.5a2.5,2.5 0 0 1 -2.5,-2.5v-9.5a2.5,2.5 0 0 1 2.5,-2.5z"
            android:strokeWidth="3"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M38,58h9.5a2.5,2.5 0 0 1 2.5,2.5v9.5a2.5,2.5 0 0 1 -2.5,2.5h-9.5a2.5,2.5 0 0 1 -2.5,-2.5v-9.5a2.5,2.5 0 0 1 2.5,-2.5z"
            android:strokeWidth="3"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:pathData="M58.3,66l5,5.5l9,-12.3"
            android:strokeWidth="3.8"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M40.75,39.75h4a1,1 0 0 1 1,1v4a1,1 0 0 1 -1,1h-4a1,1 0 0 1 -1,-1v-4a1,1 0 0 1 1,-1z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M63.25,39.75h4a1,1 0 0 1 1,1v4a1,1 0 0 1 -1,1h-4a1,1 0 0 1 -1,-1v-4a1,1 0 0 1 1,-1z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M40.75,62.25h4a1,1 0 0 1 1,1v4a1,1 0 0 1 -1,1h-4a1,1 0 0 1 -1,-1v-4a1,1 0 0 1 1,-1z" />
    </group>
</vector>
