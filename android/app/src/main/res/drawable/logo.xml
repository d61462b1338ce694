<!-- src/assets/logo.svg as a vector drawable. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:fillColor="#FF8A3C"
        android:pathData="M26,0h44a26,26 0 0,1 26,26v44a26,26 0 0,1 -26,26h-44a26,26 0 0,1 -26,-26v-44a26,26 0 0,1 26,-26z" />
    <path
        android:pathData="M27,39c5,27 37,27 42,0"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="7" />
    <path
        android:fillColor="#1F1A17"
        android:pathData="M19.5,27a6.5,6.5 0 1,0 13,0a6.5,6.5 0 1,0 -13,0zM63.5,27a6.5,6.5 0 1,0 13,0a6.5,6.5 0 1,0 -13,0z" />
    <path
        android:pathData="M26,37v35M70,37v35M19,73h14M63,73h14"
        android:strokeColor="#1F1A17"
        android:strokeLineCap="round"
        android:strokeWidth="6" />
</vector>
