<!-- The status bar icon. services/adapters/notifeeNotifications.ts refers to it by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.31"
        android:scaleY="0.31"
        android:translateX="-3.5"
        android:translateY="-3.5">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M47,53 V23 a30,30 0 1 0 30,30 Z M53,47 V17 a30,30 0 0 1 30,30 Z" />
    </group>
</vector>
