<!-- The pattern is cut out, so that the same drawable serves as the themed icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.72"
        android:scaleY="0.72"
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillColor="#FAF7F2"
            android:fillType="evenOdd"
            android:pathData="M47,53 V23 a30,30 0 1 0 30,30 Z M41.19,31.57 A22.2,22.2 0 1 0 68.43,58.81 A1.2,1.2 0 0 0 66.11,58.18 A19.8,19.8 0 1 1 41.82,33.89 A1.2,1.2 0 0 0 41.19,31.57 Z M37.2,45.2 a2,2 0 1 0 4,0 a2,2 0 1 0 -4,0 Z M34,53 a2,2 0 1 0 4,0 a2,2 0 1 0 -4,0 Z M37.2,60.8 a2,2 0 1 0 4,0 a2,2 0 1 0 -4,0 Z M45,64 a2,2 0 1 0 4,0 a2,2 0 1 0 -4,0 Z M52.8,60.8 a2,2 0 1 0 4,0 a2,2 0 1 0 -4,0 Z" />
        <path
            android:fillColor="#F2C572"
            android:fillType="evenOdd"
            android:pathData="M53,47 V17 a30,30 0 0 1 30,30 Z M58.81,25.57 A22.2,22.2 0 0 1 74.43,41.19 A1.2,1.2 0 0 1 72.11,41.82 A19.8,19.8 0 0 0 58.18,27.89 A1.2,1.2 0 0 1 58.81,25.57 Z M58.8,39.2 a2,2 0 1 0 4,0 a2,2 0 1 0 -4,0 Z" />
    </group>
</vector>
