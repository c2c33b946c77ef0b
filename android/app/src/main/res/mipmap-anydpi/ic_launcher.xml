<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/ic_launcher_background" />
    <foreground android:drawable="@drawable/ic_launcher_foreground" />
    <!-- A themed icon uses only this layer's alpha channel. -->
    <monochrome android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
