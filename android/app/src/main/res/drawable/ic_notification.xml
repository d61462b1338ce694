<!-- The mark of src/assets/logo.svg in white, for the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:pivotX="48"
        android:pivotY="48"
        android:scaleX="1.3"
        android:scaleY="1.3">
        <path
            android:pathData="M27,39c5,27 37,27 42,0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M19.5,27a6.5,6.5 0 1,0 13,0a6.5,6.5 0 1,0 -13,0zM63.5,27a6.5,6.5 0 1,0 13,0a6.5,6.5 0 1,0 -13,0z" />
        <path
            android:pathData="M26,37v35M70,37v35M19,73h14M63,73h14"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="6" />
    </group>
</vector>
