<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <!-- The mark of assets/icon/icon.svg, whose 80 units become the 72 that a launcher shows. -->
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.9" android:scaleY="0.9">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M54,27a22,22 0 0 1 22,22c0,17.5 -11.5,30 -29.5,33.4c-1.7,0.3 -2.5,-1.7 -1.1,-2.7c3.7,-2.5 6.2,-5.4 7.6,-8.72A22,22 0 0 1 32,49A22,22 0 0 1 54,27zM38.5,47a2,2 0 0 1 4,0v4a2,2 0 0 1 -4,0zM45.25,42.5a2,2 0 0 1 4,0v13a2,2 0 0 1 -4,0zM52,38a2,2 0 0 1 4,0v22a2,2 0 0 1 -4,0zM58.75,44a2,2 0 0 1 4,0v10a2,2 0 0 1 -4,0zM65.5,47a2,2 0 0 1 4,0v4a2,2 0 0 1 -4,0z" />
    </group>
</vector>
