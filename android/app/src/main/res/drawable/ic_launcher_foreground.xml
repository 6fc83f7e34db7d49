<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group android:translateX="15" android:translateY="13.5">
        <path
            android:pathData="M12,3.5 L21.5,20 L2.5,20 Z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M10.2,14.4 a1.8,1.8 0 1,0 3.6,0 a1.8,1.8 0 1,0 -3.6,0 Z" />
    </group>
</vector>
